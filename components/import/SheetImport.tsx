import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useImportSession } from '@/hooks/import/useImportSession';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { buildPreview } from '@/lib/import/buildPreview';
import type { ColumnMapping } from '@/lib/import/columnFields';
import { isNameOrderUncertain } from '@/lib/import/nameOrder';
import { describeDuplicates } from '@/lib/import/previewText';
import { readBatch } from '@/lib/import/readBatch';
import { type GuestSheet, setHasHeader } from '@/lib/import/readSheet';
import { suggestMapping } from '@/lib/import/suggestMapping';
import { formatCount } from '@/lib/text/formatText';

import { ColumnList } from './ColumnList';
import { PreviewStep } from './PreviewStep';
import { StepHeader } from './StepHeader';

interface SheetImportProps {
  initialSheet: GuestSheet;
  sourceName: string;
  onBack: () => void;
  /** Content above the columns. */
  children?: ReactNode;
}

/** The column-mapping step of a file or pasted table, followed by the preview. */
export function SheetImport({
  initialSheet,
  sourceName,
  onBack,
  children,
}: SheetImportProps): ReactElement {
  const seatingPlan = useSeatingPlan(useImportSession().eventId);
  const [sheet, setSheet] = useState(initialSheet);
  const [mapping, setMapping] = useState(() => suggestMapping(initialSheet));
  const [isMappingEdited, setIsMappingEdited] = useState(false);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const batch = useMemo(() => readBatch(sheet, mapping), [mapping, sheet]);
  const duplicateSummary = useMemo(
    () => (isPreviewing ? null : describeDuplicates(buildPreview(batch, seatingPlan))),
    [batch, isPreviewing, seatingPlan],
  );

  function editMapping(nextMapping: ColumnMapping): void {
    setMapping(nextMapping);
    setIsMappingEdited(true);
  }

  function changeHasHeader(hasHeader: boolean): void {
    const nextSheet = setHasHeader(sheet, hasHeader);
    setSheet(nextSheet);
    if (hasHeader) setMapping(suggestMapping(nextSheet));
  }

  if (isPreviewing) {
    return (
      <PreviewStep batch={batch} sourceName={sourceName} onBack={() => setIsPreviewing(false)} />
    );
  }

  const guestCount = batch.candidates.length;

  function renderInstructions(): ReactElement {
    if (guestCount === 0) {
      return (
        <Notice
          title="Which column has the names?"
          message="Set one to Full name or First name to continue."
        />
      );
    }
    if (!isMappingEdited && isNameOrderUncertain(sheet, mapping)) {
      return (
        <Notice
          title="Which column has the first names?"
          message="This list has no headings, so we can’t tell. Check the first and last name below."
        />
      );
    }
    return (
      <AppText color="textSecondary">We matched these for you. Change any that look wrong.</AppText>
    );
  }

  return (
    <ScrollScreen
      header={
        <StepHeader
          title="Match your columns"
          stepNumber={1}
          sourceName={sourceName}
          onBack={onBack}
        />
      }
      footer={
        guestCount > 0 && (
          <Button
            label={`Preview ${formatCount(guestCount, 'guest')}`}
            onPress={() => setIsPreviewing(true)}
          />
        )
      }
    >
      {children}
      {renderInstructions()}
      <ColumnList columns={sheet.columns} mapping={mapping} onChange={editMapping} />
      {duplicateSummary !== null && (
        <Notice title={duplicateSummary} message="You can keep duplicates in the next step." />
      )}
      <ListGroup>
        <SwitchRow
          title="The first row is headings"
          subtitle={
            sheet.headerRow !== null
              ? 'Turn this off if it’s a guest.'
              : 'Turn this on if it isn’t a guest.'
          }
          value={sheet.headerRow !== null}
          onChange={changeHasHeader}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
