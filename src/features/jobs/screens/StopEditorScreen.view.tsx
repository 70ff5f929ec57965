import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, TextField } from '../../../components/ui';
import { MAX_PLACE_LABEL_LENGTH } from '../../../domain/job/limits';
import { useFormatter } from '../../../i18n/FormatterContext';
import { type FormActions, FormScreen } from '../components/FormScreen';
import { WindowFields } from '../components/WindowFields';
import type { StopFormValues } from '../formSchemas';

interface StopEditorScreenViewProps {
  control: Control<StopFormValues>;
  dwellMin: number;
  actions: FormActions & {
    changeAddress: () => void;
    movePin: () => void;
    openDetail: () => void;
    removeStop: () => void;
  };
}

export function StopEditorScreenView({
  control,
  dwellMin,
  actions,
}: StopEditorScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const label = useController({ control, name: 'label' });
  const timeWindow = useController({ control, name: 'window' });
  const { address } = useWatch({ control, name: 'location' });
  const labelError = t('common.nameError', {
    max: MAX_PLACE_LABEL_LENGTH,
  });
  return (
    <FormScreen
      title={t('common.editStop')}
      submitLabel={t('common.save')}
      isSubmitting={label.formState.isSubmitting}
      actions={actions}
    >
      <TextField
        label={t('jobEditor.stop.name')}
        error={label.fieldState.invalid ? labelError : undefined}
        enterKeyHint="done"
        value={label.field.value}
        onChangeText={label.field.onChange}
      />
      <ListCard>
        <ListRow
          overline={t('jobEditor.stop.address')}
          title={address}
          leading={<IconTile icon={faLocationDot} />}
          onPress={actions.changeAddress}
        />
        <ListRow
          title={t('jobEditor.stop.movePin')}
          subtitle={t('jobEditor.stop.movePinHint')}
          leading={<IconTile icon={faMapLocationDot} />}
          onPress={actions.movePin}
        />
      </ListCard>
      <WindowFields
        value={timeWindow.field.value}
        onChange={timeWindow.field.onChange}
      />
      <ListCard>
        <ListRow
          title={t('jobEditor.stop.openDetail')}
          subtitle={t('common.dwellDuration', {
            duration: formatDuration(dwellMin * 60),
          })}
          leading={<IconTile icon={faStopwatch} />}
          onPress={() => actions.openDetail()}
        />
        <ListRow
          title={t('jobEditor.remove.label')}
          titleColor="error"
          isTitleStrong
          leading={<IconTile icon={faTrash} tone="error" />}
          trailing={null}
          onPress={actions.removeStop}
        />
      </ListCard>
    </FormScreen>
  );
}
