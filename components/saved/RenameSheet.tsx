import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countLabelCharacters, findLabelProblem, MAX_LABEL_LENGTH } from '../../lib/saved-items/label';
import { AlertText, AppText, BottomSheet, Button, TextField } from '../ui';

interface RenameSheetProps {
  label: string;
  /** Rejects when the label could not be stored. */
  onRename(label: string): Promise<void>;
  onDelete(): void;
  onClose(): void;
}

export function RenameSheet({ label, onRename, onDelete, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(label);
  const [submitError, setSubmitError] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const problem = findLabelProblem(text);
  const problemMessage = problem ? t(`saved.rename.${problem}`, { limit: MAX_LABEL_LENGTH }) : undefined;

  function changeText(newText: string) {
    setText(newText);
    setSubmitError(undefined);
    setIsConfirmingDiscard(false);
  }

  async function submitLabel() {
    if (problem) return setSubmitError(problemMessage);
    try {
      await onRename(text);
      onClose();
    } catch {
      // A toast would be hidden behind the sheet.
      setSubmitError(t('saved.writeFailed'));
    }
  }

  function requestClose() {
    const hasNewText = problem !== 'empty' && text.trim() !== label;
    if (hasNewText && !isConfirmingDiscard) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <BottomSheet title={t('saved.rename.title')} onClose={requestClose}>
      <TextField
        label={t('saved.rename.field')}
        placeholder={t('saved.rename.field')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitLabel}
        // An empty field is normal while typing, so it is an error only after a submit.
        errorMessage={submitError ?? (problem === 'tooLong' ? problemMessage : undefined)}
        isInset
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
      />
      {isConfirmingDiscard ? (
        <>
          <AlertText variant="bodyStrong">{t('saved.rename.discardQuestion')}</AlertText>
          <Button label={t('saved.rename.keepEditing')} onPress={() => setIsConfirmingDiscard(false)} />
          <Button variant="inset" label={t('saved.rename.discard')} onPress={onClose} />
        </>
      ) : (
        <>
          <AppText variant="caption" color="onSurfaceMuted">
            {t('saved.rename.count', { length: countLabelCharacters(text), limit: MAX_LABEL_LENGTH })}
          </AppText>
          <Button label={t('saved.rename.save')} onPress={submitLabel} />
          <Button variant="inset" icon="trash-outline" label={t('saved.delete')} onPress={onDelete} />
        </>
      )}
    </BottomSheet>
  );
}
