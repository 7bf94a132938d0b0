import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';

import { StepHeader } from './StepHeader';

interface ContactsStatusProps {
  sourceName: string;
  isLoading: boolean;
  onBack: () => void;
  /** Shown unless `isLoading`. */
  children: ReactNode;
}

const SKELETON_ROW_COUNT = 7;

/** The contact step while it has no contacts to show. */
export function ContactsStatus({
  sourceName,
  isLoading,
  onBack,
  children,
}: ContactsStatusProps): ReactElement {
  return (
    <ScrollScreen
      header={
        <StepHeader
          title="Choose your guests"
          stepNumber={1}
          sourceName={sourceName}
          onBack={onBack}
        />
      }
    >
      {isLoading ? (
        <View accessible role="progressbar" aria-label="Loading contacts" style={styles.skeleton}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Skeleton key={index} height={56} />
          ))}
        </View>
      ) : (
        children
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
});
