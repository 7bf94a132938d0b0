import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { Tone } from '@/constants/theme';

const TOPICS: { title: string; tone: Tone; gestures: ListRowProps[] }[] = [
  {
    title: 'Seating guests',
    tone: 'primary',
    gestures: [
      {
        icon: 'user-check',
        title: 'Drag a guest onto a seat',
        subtitle: 'Open the unseated list and pull a name out sideways.',
      },
      {
        icon: 'repeat',
        title: 'Drop on someone to swap',
        subtitle: 'If your guest had no seat, the other one becomes unseated.',
      },
      {
        icon: 'users',
        title: 'Drag a party onto a table',
        subtitle: 'They fill its free seats in order. Tables with room light up.',
      },
      {
        icon: 'check-square',
        title: 'Press and hold to select several',
        subtitle: 'Then drag them together, or tap the table they should go to.',
      },
      {
        icon: 'user-minus',
        title: 'Drop at the bottom to unseat',
        subtitle: 'Dropping on the floor changes nothing.',
      },
    ],
  },
  {
    title: 'Without dragging',
    tone: 'success',
    gestures: [
      {
        icon: 'target',
        title: 'Tap an unseated guest, then a seat',
        subtitle: 'It works for a whole party and a table too.',
      },
      {
        icon: 'circle',
        title: 'Tap any seat',
        subtitle: 'Choose who sits there, or move, unseat or edit the guest in it.',
      },
    ],
  },
  {
    title: 'Getting around',
    tone: 'info',
    gestures: [
      {
        icon: 'move',
        title: 'Drag the floor to look around',
        subtitle: 'While dragging a guest, move to an edge and the plan follows.',
      },
      {
        icon: 'zoom-in',
        title: 'Pinch or double-tap to zoom',
        subtitle: 'Names appear up close. Rest a dragged guest on a table to zoom in on it.',
      },
      {
        icon: 'search',
        title: 'Search to find a seat',
        subtitle: 'The plan flies straight to that guest.',
      },
    ],
  },
  {
    title: 'Arranging the room',
    tone: 'warning',
    gestures: [
      {
        icon: 'grid',
        title: 'Drag a table anywhere',
        subtitle: 'Guides help you line it up. Turn on Lock layout to keep tables still.',
      },
      {
        icon: 'edit-2',
        title: 'Tap a table to edit it',
        subtitle: 'Change its name, shape, seats and rotation.',
      },
      {
        icon: 'corner-up-left',
        title: 'Undo anything',
        subtitle: 'Undo and redo are at the top of the plan.',
      },
    ],
  },
];

export function HelpScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Help" subtitle="Gestures on the plan" />}>
      {TOPICS.map(({ title, tone, gestures }) => (
        <ListGroup key={title} title={title}>
          {gestures.map((gesture) => (
            <ListRow key={gesture.title} {...gesture} tone={tone} />
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
