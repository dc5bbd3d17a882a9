import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { LinkRow } from '@/components/LinkRow';
import { Sheet } from '@/components/Sheet';
import { resetSamples } from './sampleDirectories';
import { usePickerRequest, type PickerChoice } from './samplePicker';

export function SamplePickerSheet() {
  const { resolveChoice } = usePickerRequest();
  const [resetMessage, setResetMessage] = useState<string | null>(null);
  if (!resolveChoice) return null;

  function handleChoice(choice: PickerChoice) {
    setResetMessage(null);
    resolveChoice?.(choice);
  }

  async function handleReset() {
    setResetMessage('Resetting…');
    await resetSamples();
    setResetMessage('The sample folders are as new.');
  }

  return (
    <Sheet title="Pick a folder" onClose={() => handleChoice('cancel')}>
      <Card>
        <LinkRow
          icon="images-outline"
          label="Sample camera roll"
          description="Made-up files, kept in this browser"
          onPress={() => handleChoice('sampleRoll')}
        />
        <LinkRow
          hasDivider
          icon="folder-outline"
          label="Empty target folder"
          description="For trying Copy and Move"
          onPress={() => handleChoice('sampleTarget')}
        />
        <LinkRow
          hasDivider
          icon="desktop-outline"
          label="A real folder on this computer"
          description="Its files are really renamed"
          onPress={() => handleChoice('system')}
        />
      </Card>
      {resetMessage && <Hint role="status">{resetMessage}</Hint>}
      <Button label="Reset samples" variant="secondary" onPress={handleReset} />
    </Sheet>
  );
}
