import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScrollColumn } from '@/components/ScrollColumn';
import { formatCount } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import { PresetSection } from '@/presets/components/PresetSection';
import { useOptionErrors } from '@/rename/hooks/useOptionErrors';
import { updateOptions, useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { useSelectedFiles } from '@/rename/hooks/useSelectedFiles';
import { ExtraTextSection } from './ExtraTextSection';
import { FormatSection } from './FormatSection';
import { LiveSampleSection } from './LiveSampleSection';
import { ModeSection } from './ModeSection';
import { OffsetSection } from './OffsetSection';
import { SourcesSection } from './SourcesSection';

export function RenameOptionsScreen({
  navigation,
}: ScreenProps<'RenameOptions'>) {
  const options = useRenameFlow((flow) => flow.options);
  const files = useSelectedFiles();
  const { errors, hasNameError, targetAccessError, blockingReason } =
    useOptionErrors();

  return (
    <Screen
      title="Rename options"
      subtitle={`Step 2 of 3 · ${formatCount(files.length, 'file')}`}
      onBack={navigation.goBack}
      footerNote={blockingReason}
      footer={
        <Button
          label="Next"
          isDisabled={Boolean(blockingReason)}
          onPress={() => navigation.navigate('Preview')}
        />
      }
    >
      <LiveSampleSection
        file={files[0]}
        options={options}
        hasNameError={hasNameError}
      />
      <ScrollColumn>
        <PresetSection
          options={options}
          canSave={!blockingReason}
          onApply={updateOptions}
        />
        <SourcesSection />
        <FormatSection patternError={errors.customPattern} />
        <ExtraTextSection errors={errors} />
        <OffsetSection />
        <ModeSection targetAccessError={targetAccessError} />
      </ScrollColumn>
    </Screen>
  );
}
