import { isConfirmationWord } from '../accountSchemas';

test.each(['LÖSCHEN', ' löschen ', 'LOESCHEN', 'lo\u0308schen'])(
  '"%s" confirms a deletion',
  (input) => {
    expect(isConfirmationWord(input, 'LÖSCHEN')).toBe(true);
  },
);
