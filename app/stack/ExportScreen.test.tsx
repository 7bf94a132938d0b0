import { screen, waitFor } from '@testing-library/react-native';

import { VIEWER_EVENT } from '@/tests/support/builders';
import { buildSmallPlan } from '@/tests/support/exportFixtures';
import { createMockDocuments } from '@/tests/support/mocks/documents';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { doublePressButton, pressButton, pressControl } from '@/tests/support/userActions';

async function renderExportScreen(options: RenderAppOptions = {}) {
  const documents = createMockDocuments();
  const app = await renderApp({
    route: 'Export',
    seatingPlan: buildSmallPlan(),
    services: { documents },
    ...options,
  });
  await screen.findByRole('button', { name: 'Export PDF' });
  return { ...app, documents };
}

async function exportFile(buttonName = 'Export PDF'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByText(/^Last exported/);
}

describe('ExportScreen', () => {
  it('defaults to the paper size of the region', async () => {
    await renderExportScreen();

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('shares a PDF with the chosen format and paper size', async () => {
    const { documents } = await renderExportScreen();

    await pressControl('radio', 'List by guest');
    await pressControl('radio', 'A4');
    await exportFile();

    expect(documents.sharePdf).toHaveBeenCalledWith(
      'Spring Dinner - List by guest',
      expect.objectContaining({ page: expect.objectContaining({ width: 595, height: 842 }) }),
    );
  });

  it('omits tags when their switch is off', async () => {
    const { documents } = await renderExportScreen();

    await pressControl('switch', /^Include tags/);
    await exportFile();

    expect(documents.sharePdf.mock.lastCall?.[1].body.markup).not.toContain('Vegan');
  });

  it('shares a CSV for a viewer', async () => {
    const { documents } = await renderExportScreen({
      event: VIEWER_EVENT,
    });

    await pressControl('radio', 'Spreadsheet');
    await exportFile('Export CSV');

    expect(documents.shareCsv).toHaveBeenCalledWith(
      'Spring Dinner - Spreadsheet',
      expect.stringContaining('Ann,Lind'),
    );
  });

  it('exports once on a double tap', async () => {
    const { documents } = await renderExportScreen();

    await doublePressButton('Export PDF');
    await screen.findByText(/^Last exported/);

    expect(documents.sharePdf).toHaveBeenCalledTimes(1);
  });

  describe('after a failed export', () => {
    beforeEach(async () => {
      const { documents } = await renderExportScreen();
      documents.sharePdf.mockRejectedValue(new Error('Disk full'));
      await pressButton('Export PDF');
      await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
    });

    it('reports the failure', async () => {
      expect(await screen.findByText(/The export didn’t work/)).toBeOnTheScreen();
    });

    it('records no snapshot', () => {
      expect(screen.queryByText(/^Last exported/)).toBeNull();
    });
  });

  it('shares the floor plan as an image', async () => {
    const { documents } = await renderExportScreen();

    await pressButton(/^Share as image/);
    await pressButton('Share image');

    await waitFor(() =>
      expect(documents.shareViewImage.mock.lastCall?.[0]).toBe('Spring Dinner - Floor plan'),
    );
  });

  it('explains that a plan without tables has no image', async () => {
    await renderExportScreen({ seatingPlan: undefined });

    await pressButton(/^Share as image/);

    expect(await screen.findByText(/^Add tables to your plan/)).toBeOnTheScreen();
  });
});
