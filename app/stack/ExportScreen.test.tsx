import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_USER_ID } from '@/tests/support/builders';
import { buildSmallPlan } from '@/tests/support/exportFixtures';
import { createMockDocuments } from '@/tests/support/mocks/documents';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';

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

function pressControl(role: string, name: string | RegExp): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function exportFile(buttonName = 'Export PDF'): Promise<void> {
  pressControl('button', buttonName);
  await screen.findByText(/^Last exported/);
}

describe('ExportScreen', () => {
  it('defaults to the paper size of the region', async () => {
    await renderExportScreen();

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('shares a PDF with the chosen format and paper size', async () => {
    const { documents } = await renderExportScreen();

    pressControl('radio', 'List by guest');
    pressControl('radio', 'A4');
    await exportFile();

    expect(documents.sharePdf).toHaveBeenCalledWith(
      'Spring Dinner - List by guest',
      expect.objectContaining({ page: expect.objectContaining({ width: 595, height: 842 }) }),
    );
  });

  it('omits tags when their switch is off', async () => {
    const { documents } = await renderExportScreen();

    pressControl('switch', /^Include tags/);
    await exportFile();

    expect(documents.sharePdf.mock.lastCall?.[1].body.markup).not.toContain('Vegan');
  });

  it('shares a CSV for a viewer', async () => {
    const { documents } = await renderExportScreen({
      event: { ownerId: 'user-2', memberIds: ['user-2', TEST_USER_ID] },
    });

    pressControl('radio', 'Spreadsheet');
    await exportFile('Export CSV');

    expect(documents.shareCsv).toHaveBeenCalledWith(
      'Spring Dinner - Spreadsheet',
      expect.stringContaining('Ann,Lind'),
    );
  });

  it('exports once on a double tap', async () => {
    const { documents } = await renderExportScreen();

    pressControl('button', 'Export PDF');
    await exportFile();

    expect(documents.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('reports a failed export and records no snapshot', async () => {
    const { documents } = await renderExportScreen();
    documents.sharePdf.mockRejectedValue(new Error('Disk full'));

    pressControl('button', 'Export PDF');

    expect(await screen.findByText(/The export didn’t work/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Last exported/)).toBeNull();
  });

  it('shares the floor plan as an image', async () => {
    const { documents } = await renderExportScreen();

    pressControl('button', /^Share as image/);
    fireEvent.press(await screen.findByRole('button', { name: 'Share image' }));

    await waitFor(() =>
      expect(documents.shareViewImage.mock.lastCall?.[0]).toBe('Spring Dinner - Floor plan'),
    );
  });

  it('explains that a plan without tables has no image', async () => {
    await renderExportScreen({ seatingPlan: undefined });

    pressControl('button', /^Share as image/);

    expect(await screen.findByText(/^Add tables to your plan/)).toBeOnTheScreen();
  });
});
