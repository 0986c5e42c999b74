import { TAKE_STATUSES, type Shot, type Take, type TakeDraft } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { selectHasTakeDraft, selectTakeForm } from '../../../stores/production/takeFormSelectors';
import {
  changeTakeDraft,
  discardTakeForm,
  removeTake,
  submitTakeForm,
} from '../../../stores/production/takeThunks';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { FormCard } from '../FormCard';
import { ShootDateField } from '../shootDay/ShootDateField';
import { SlateChips, SlateFields, type SlateField } from './SlateFields';
import { TimecodeFields } from './TimecodeFields';

function DeleteTakeButton({ take }: { take: Take }): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('takes.deleteTitle', { number: take.number }),
      message: t('takes.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(removeTake(take.id));
  };

  return (
    <IconButton
      isPlain
      icon="trash-outline"
      color="errorText"
      label={t('takes.delete')}
      onPress={requestDeletion}
    />
  );
}

/** Logs the shot's next take, or edits one of its takes. */
export function TakeForm({ shot }: { shot: Shot }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const form = useAppSelector(state => selectTakeForm(state, shot));
  const { draft, draftId, editedTake, errors } = form;
  const hasTypedFields = useAppSelector(state => selectHasTakeDraft(state, draftId));
  const [wasRejected, setWasRejected] = useState(false);
  const [openedField, setOpenedField] = useState<SlateField | null>(null);

  const changeDraft = (fields: Partial<TakeDraft>): void =>
    dispatch(changeTakeDraft(draftId, fields));

  const resetForm = (): void => {
    Keyboard.dismiss();
    setWasRejected(false);
    setOpenedField(null);
  };

  const saveTake = (): void => {
    if (!form.fields) return setWasRejected(true);
    dispatch(submitTakeForm(shot));
    resetForm();
  };

  const discardDraft = (): void => {
    dispatch(discardTakeForm(draftId));
    resetForm();
  };

  const commands = (
    <>
      {editedTake && <DeleteTakeButton take={editedTake} />}
      {(editedTake || hasTypedFields) && (
        <IconButton isPlain icon="close" label={t('takes.discard')} onPress={discardDraft} />
      )}
    </>
  );

  const footer = (
    <>
      <SegmentedControl
        options={TAKE_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
        value={draft.status}
        onChange={status => changeDraft({ status })}
      />
      <Button
        label={t('takes.save', { number: draft.number })}
        isDisabled={draft.status === null}
        onPress={saveTake}
      />
    </>
  );

  return (
    <FormCard
      title={
        editedTake
          ? t('takes.edit', { number: editedTake.number })
          : t('takes.name', { number: draft.number })
      }
      commands={commands}
      footer={footer}
    >
      <TimecodeFields form={form} showsIncomplete={wasRejected} onChange={changeDraft} />
      {openedField || errors.number ? (
        <SlateFields form={form} focusedField={openedField} onChange={changeDraft} />
      ) : (
        <SlateChips draft={draft} onOpenField={setOpenedField} />
      )}
      <TextField
        isLabelInline
        label={t('columns.comment')}
        value={draft.comment}
        onChangeText={comment => changeDraft({ comment })}
        returnKeyType="done"
      />
      {editedTake && (
        <ShootDateField date={draft.shootDate} onChange={shootDate => changeDraft({ shootDate })} />
      )}
    </FormCard>
  );
}
