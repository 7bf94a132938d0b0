import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { GUTTER, RADIUS } from '@/constants/theme';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/lib/text/formatText';

interface Step {
  number: number;
  title: string;
  message: string;
  isComplete: boolean;
  buttons: ButtonProps[];
}

interface StepRowProps {
  step: Step;
  isCurrent: boolean;
  hasMessage?: boolean;
}

const STEP_NUMBER_SIZE = 32;
const MIN_CANVAS_HEIGHT_FOR_HINTS = 420;

function hasSpaceForHints({ layout }: PlanState): boolean {
  return layout.visibleArea.height >= MIN_CANVAS_HEIGHT_FOR_HINTS;
}

function useSteps({ eventId, counts, setSheet }: PlanState): Step[] {
  const navigation = useAppNavigation();
  const hasGuests = counts.guestCount > 0;
  return [
    {
      number: 1,
      title: 'Choose tables',
      message: 'Pick their number, shape and seats.',
      isComplete: counts.tableCount > 0,
      buttons: [
        { label: 'Add tables', icon: 'plus', onPress: () => setSheet({ type: 'addTables' }) },
      ],
    },
    {
      number: 2,
      title: 'Bring in guests',
      message: hasGuests
        ? `${formatCount(counts.guestCount, 'guest')} on your list.`
        : 'From contacts, a spreadsheet or by hand.',
      isComplete: hasGuests,
      buttons: [
        { label: 'Import guests', onPress: () => navigation.navigate('Import', { eventId }) },
        {
          label: 'Type names',
          variant: 'tonal',
          onPress: () => navigation.navigate('GuestEdit', { eventId }),
        },
      ],
    },
    {
      number: 3,
      title: 'Seat them',
      message: 'Drag guests from the unseated list onto tables.',
      isComplete: counts.seatedCount > 0,
      buttons: [],
    },
  ];
}

function StepRow({ step, isCurrent, hasMessage = true }: StepRowProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isCurrent ? colors.primary : colors.primaryContainer;
  return (
    <View style={styles.step}>
      <View style={styles.row}>
        {step.isComplete ? (
          <IconCircle icon="check" tone="success" size={STEP_NUMBER_SIZE} />
        ) : (
          <View style={[styles.stepNumber, { backgroundColor }]}>
            <AppText
              weight="bold"
              color={isCurrent ? 'onPrimary' : 'primary'}
              maxFontSizeMultiplier={1.2}
            >
              {step.number}
            </AppText>
          </View>
        )}
        <View style={styles.stepText}>
          <AppText variant="bodyLarge" weight="bold">
            {step.title}
          </AppText>
          {hasMessage && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {step.message}
            </AppText>
          )}
        </View>
      </View>
      {isCurrent && step.buttons.length > 0 && (
        <View style={styles.buttons}>
          {step.buttons.map((button) => (
            <Button key={button.label} size="small" {...button} style={styles.button} />
          ))}
        </View>
      )}
    </View>
  );
}

/** The second or third step, above the toolbar until the first guest is seated. */
export function NextStepCard({ state }: { state: PlanState }): ReactElement | null {
  const { floatingShadow } = useTheme();
  const step = useSteps(state).find(({ isComplete }) => !isComplete);
  if (!step || state.isPlanEmpty || (step.buttons.length === 0 && !hasSpaceForHints(state)))
    return null;
  return (
    <Card style={[styles.nextStep, { boxShadow: floatingShadow }]}>
      <StepRow step={step} isCurrent />
    </Card>
  );
}

/** Covers a canvas that has no table and no floor object. */
export function EmptyPlan({ state }: { state: PlanState }): ReactElement {
  const { floatingShadow } = useTheme();
  const navigation = useAppNavigation();
  const steps = useSteps(state);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.emptyPlan, { paddingBottom: state.layout.toolbarInset }]}
    >
      {state.canEdit ? (
        <Card style={[styles.steps, { boxShadow: floatingShadow }]}>
          <AppText role="heading" variant="sheetTitle">
            Your plan in three steps
          </AppText>
          {steps.map((step, index) => (
            <StepRow
              key={step.number}
              step={step}
              isCurrent={index === 0}
              hasMessage={index === 0 || hasSpaceForHints(state)}
            />
          ))}
          {state.counts.guestCount === 0 && (
            <Button
              label="Start with your guest list"
              variant="text"
              size="small"
              onPress={() => navigation.navigate('Import', { eventId: state.eventId })}
              style={styles.alternative}
            />
          )}
        </Card>
      ) : (
        <EmptyState
          icon="grid"
          title="No tables yet"
          message="The plan will appear here as soon as the first table is added."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyPlan: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  steps: { width: '100%', maxWidth: 400, gap: 18, padding: 20, borderRadius: RADIUS.sheet },
  nextStep: { borderRadius: RADIUS.sheet },
  step: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stepNumber: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  stepText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  alternative: { marginVertical: -8 },
});
