import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { describeOffset, OFFSET_UNITS } from '@/rename/domain/offset';
import { useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { ClockCorrectionSheet } from './ClockCorrectionSheet';
import { OffsetRow } from './OffsetRow';

export function OffsetSection() {
  const offsetSeconds = useRenameFlow((flow) => flow.options.offsetSeconds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title="Time offset">
      <Hint aria-live="polite" color={offsetSeconds ? 'accent' : 'inkMuted'}>
        {offsetSeconds
          ? `Every date becomes ${describeOffset(offsetSeconds)}.`
          : 'Shift every date if the camera’s clock was wrong.'}
      </Hint>
      <Card className="py-2">
        {OFFSET_UNITS.map((unit) => (
          <OffsetRow key={unit} unit={unit} />
        ))}
      </Card>
      <Button
        label="Set from one photo"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ClockCorrectionSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
