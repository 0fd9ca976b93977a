import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CityField } from '@/components/form/CityField';
import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { FormScreen } from '@/components/form/FormScreen';
import { RequestErrorNotice } from '@/components/form/RequestErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_POST_LENGTH } from '@/constants/memberLimits';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { useComposer } from '@/hooks/useComposer';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectProfile } from '@/store/selectors/profile';
import { selectIsOffline } from '@/store/slices/connectivity';
import { discardDraft } from '@/store/thunks/drafts';
import { type Draft, hasUnsavedChanges, NEW_POST_DRAFT_ID, validatePostText } from '@/utils/drafts';
import { countCharacters } from '@/utils/text';

import { DraftPhotos } from './DraftPhotos';
import { DraftPrompt } from './DraftPrompt';

interface ComposeFormProps {
  initialDraft: Draft;
  /** Shown above the fields. */
  notice?: ReactNode;
}

export function ComposeForm({ initialDraft, notice }: ComposeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isOffline = useAppSelector(selectIsOffline);
  const isSuspended = useAppSelector(selectProfile)?.isSuspended ?? false;
  const composer = useComposer(initialDraft);
  const { draft, changeDraft, isPublishing, hasTriedPublishing, error } = composer;

  const isNew = draft.id === NEW_POST_DRAFT_ID;
  const LeavePrompt = isNew ? DraftPrompt : DiscardPrompt;
  const count = countCharacters(draft.text);
  const textIssue = validatePostText(draft.text);
  const showsTextIssue = textIssue === 'tooLong' || (textIssue !== null && hasTriedPublishing);
  const showsCityIssue = draft.cityId === null && hasTriedPublishing;

  const footer = (
    <>
      {isOffline && error === undefined && (
        <Notice icon="cloud-off-outline" message={t('feed.compose.offlineDraft')} />
      )}
      <RequestErrorNotice error={error} />
      <Button
        label={t(isNew ? 'feed.compose.publish' : 'common.save')}
        isBusy={isPublishing}
        isDisabled={isOffline || isSuspended || composer.isAddingPhotos}
        onPress={composer.publish}
      />
    </>
  );
  return (
    <FormScreen
      isModal
      title={t(isNew ? 'feed.compose.title' : 'feed.compose.editTitle')}
      footer={footer}
    >
      {isSuspended && (
        <Notice color="danger" icon="cancel" message={t('account.error.account_suspended')} />
      )}
      {notice}
      <View>
        <TextField
          label={t('feed.compose.text')}
          placeholder={t('feed.compose.placeholder')}
          multiline
          readOnly={isPublishing}
          value={draft.text}
          onChangeText={(text) => changeDraft({ text })}
          error={showsTextIssue ? t(`feed.compose.${textIssue}`) : undefined}
        />
        <Text
          variant="caption"
          color={textIssue === 'tooLong' ? 'danger' : 'secondaryText'}
          accessibilityLabel={t('feed.compose.characterCount', { count, max: MAX_POST_LENGTH })}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.counter}
        >
          {`${count} / ${MAX_POST_LENGTH}`}
        </Text>
      </View>
      <CityField
        label={t('feed.compose.city')}
        cityId={draft.cityId}
        isDisabled={isPublishing}
        error={showsCityIssue ? t('feed.compose.cityRequired') : undefined}
        onChange={(cityId) => changeDraft({ cityId })}
      />
      <DraftPhotos composer={composer} />
      <Text variant="caption" color="secondaryText">
        {t('feed.compose.publicHint')}
      </Text>
      <LeavePrompt
        hasChanges={hasUnsavedChanges(draft, initialDraft)}
        onDiscard={() => dispatch(discardDraft(draft.id))}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', top: 0, right: 0 } });
