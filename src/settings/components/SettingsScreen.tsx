import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollColumn } from '@/components/ScrollColumn';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import type { ScreenProps } from '@/navigation/routes';
import { FORMAT_CHOICES, MODE_CHOICES, YEAR_CHOICES } from '@/rename/labels';
import { useSettings } from '../hooks/useSettings';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { ClearHistorySection } from './ClearHistorySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const settingsQuery = useSettings();
  const { mutate: updateSettings, isError } = useUpdateSettings();

  return (
    <Screen
      title="Settings"
      subtitle="Changes are saved at once"
      onBack={navigation.goBack}
    >
      <QueryContent subject="settings" query={settingsQuery}>
        {(settings) => (
          <ScrollColumn>
            {isError && (
              <Notice
                tone="danger"
                message="Could not save the setting. Please try again."
              />
            )}
            <Section title="Default mode">
              <SegmentedControl
                label="Default mode"
                choices={MODE_CHOICES}
                value={settings.defaultMode}
                onChange={(defaultMode) => updateSettings({ defaultMode })}
              />
            </Section>
            <Section title="Default format">
              <SegmentedControl
                label="Default format"
                choices={FORMAT_CHOICES}
                value={settings.defaultFormat}
                onChange={(defaultFormat) => updateSettings({ defaultFormat })}
              />
            </Section>
            <Section title="Default year digits">
              <SegmentedControl
                label="Default year digits"
                choices={YEAR_CHOICES}
                value={settings.defaultYearDigits}
                onChange={(defaultYearDigits) =>
                  updateSettings({ defaultYearDigits })
                }
              />
            </Section>
            <Card>
              <SwitchRow
                label="Skip files already starting with a date"
                description="Leaves a file alone when its name starts with the chosen format"
                isOn={settings.skipAlreadyDated}
                onChange={(skipAlreadyDated) =>
                  updateSettings({ skipAlreadyDated })
                }
              />
            </Card>
            <ClearHistorySection />
          </ScrollColumn>
        )}
      </QueryContent>
    </Screen>
  );
}
