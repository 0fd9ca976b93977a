import { TextInput } from 'react-native';

// @gorhom/bottom-sheet calls this when an input loses focus, and react-native-web lacks it.
TextInput.State.currentlyFocusedInput ??= () => null as never;
