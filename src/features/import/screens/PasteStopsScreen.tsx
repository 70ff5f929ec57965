import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/types';
import { ImportLocked } from '../components/ImportFallback';
import { PasteStopsScreenView } from './PasteStopsScreen.view';

export function PasteStopsScreen({
  navigation,
  route,
}: MainScreenProps<'PasteStops'>): ReactElement {
  const { jobId } = route.params;
  const { canImport } = usePermissions();
  const [text, setText] = useState('');
  // The preview above this screen closes both after it adds the stops.
  useDiscardGuard(useIsFocused() && text.trim() !== '');

  if (!canImport) {
    return <ImportLocked onBack={navigation.goBack} />;
  }
  return (
    <PasteStopsScreenView
      text={text}
      onChangeText={setText}
      onBack={navigation.goBack}
      onSubmit={() =>
        navigation.navigate('ImportPreview', {
          jobId,
          source: { kind: 'text', text },
        })
      }
    />
  );
}
