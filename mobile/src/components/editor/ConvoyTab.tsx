import type { ConvoyInput } from '@gabarit/core/schemas/convoy';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { ConvoyCategoryCard } from '../convoy/ConvoyCategoryCard';
import { ConvoyFields } from '../convoy/ConvoyFields';
import { formatConvoyInput } from '../convoy/convoyInput';
import { ConvoyProfileChips } from '../convoy/ConvoyProfileChips';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { useRouteEditor, useRouteState } from './editorContext';
import { RecomputeButton } from './RecomputeButton';
import { SaveConvoyButton } from './SaveConvoyButton';
import { tabStyles } from './sheetLayout';

interface ConvoyTabProps {
  onFieldFocus(): void;
}

function ConvoyForm({ onFieldFocus }: ConvoyTabProps): ReactElement {
  const editor = useRouteEditor();
  const formatter = useFormatter();
  const showError = useErrorToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { convoy, incompleteConvoy } = useRouteState((state) => state.route);
  // The route holds a valid convoy as numbers, which would reformat "4," to "4.00" while it is typed.
  const [input, setInput] = useState(() => incompleteConvoy ?? formatConvoyInput(convoy, formatter));

  function changeInput(newInput: ConvoyInput): void {
    setInput(newInput);
    editor.setConvoyInput(newInput).catch(showError);
  }

  return (
    <Column gap="sm">
      {!isKeyboardVisible && (
        <ConvoyProfileChips
          convoy={convoy}
          onSelect={(selected) => changeInput(formatConvoyInput(selected, formatter))}
        />
      )}
      <Card style={tabStyles.card}>
        <ConvoyFields input={input} onChange={changeInput} onFieldFocus={onFieldFocus} />
      </Card>
      <RecomputeButton />
      <ConvoyCategoryCard convoy={convoy} />
      {convoy && <SaveConvoyButton convoy={convoy} />}
    </Column>
  );
}

export function ConvoyTab(props: ConvoyTabProps): ReactElement {
  const remoteChangeCount = useRouteState((state) => state.remoteChangeCount);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tabStyles.content}>
      <ConvoyForm key={remoteChangeCount} {...props} />
    </ScrollView>
  );
}
