import { SPACING } from '@fanoos/design-tokens';
import type { Shot } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { selectShotTakes } from '../../../stores/production/deskSelectors';
import { changeOpenShot, openShot, removeShot } from '../../../stores/production/shotThunks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { FormCard } from '../FormCard';
import { ShootDateField } from '../shootDay/ShootDateField';

/** Each change goes straight into the shot. An emptied code leaves the last one in place. */
export function ShotForm({ shot }: { shot: Shot }): ReactElement {
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const takeCount = useAppSelector(state => selectShotTakes(state, shot.id).length);
  const [codeText, setCodeText] = useState(shot.code);
  const isCodeMissing = codeText.trim() === '';

  const changeCode = (text: string): void => {
    setCodeText(text);
    if (text.trim() !== '') dispatch(changeOpenShot({ code: text.trim() }));
  };

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('shots.deleteTitle', { code: shot.code }),
      message: t('shots.deleteMessage', { total: takeCount }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(removeShot(shot.id));
  };

  return (
    <FormCard
      title={t('shots.name', { code: shot.code })}
      commands={
        <IconButton
          isPlain
          icon="trash-outline"
          color="errorText"
          label={t('shots.delete')}
          onPress={requestDeletion}
        />
      }
      footer={
        <Button
          label={t('common:actions.done')}
          isDisabled={isCodeMissing}
          onPress={() => dispatch(openShot(shot.id))}
        />
      }
    >
      <View style={styles.row}>
        <TextField
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('shots.code')}
          value={codeText}
          onChangeText={changeCode}
          isInvalid={isCodeMissing}
          style={styles.field}
        />
        <TextField
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('shots.camera')}
          value={shot.camera}
          onChangeText={camera => dispatch(changeOpenShot({ camera }))}
          style={styles.field}
        />
        <TextField
          autoCorrect={false}
          label={t('shots.lens')}
          value={shot.lens}
          onChangeText={lens => dispatch(changeOpenShot({ lens }))}
          style={styles.field}
        />
      </View>
      {isCodeMissing && <FieldError message={t('shots.missingCode')} />}
      <TextField
        multiline
        label={t('shots.description')}
        value={shot.description}
        onChangeText={description => dispatch(changeOpenShot({ description }))}
      />
      <ShootDateField
        date={shot.shootDate}
        onChange={shootDate => dispatch(changeOpenShot({ shootDate }))}
      />
      <AppText variant="caption" color="secondaryText">
        {t('shots.savesAsTyped')}
      </AppText>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
