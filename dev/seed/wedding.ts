import type { SampleEvent } from './buildSamplePlan';

/** 120 invented guests, about half of them seated. */
export const WEDDING: SampleEvent = {
  tagNames: ['Vegan', 'Nut allergy', 'Child', 'Wheelchair', 'Español', 'Vegetarian', 'Gluten-free'],
  tables: [
    { label: 'Head table', shape: 'rectangle', isOneSided: true, x: 0, y: -450 },
    { label: '1', x: -356, y: -280 },
    { label: '2', x: 356, y: -280 },
    { label: '3', x: -356, y: -24 },
    { label: '4', x: 356, y: -24 },
    { label: '5', x: -356, y: 232 },
    { label: '6', x: 0, y: 232 },
    { label: '7', x: 356, y: 232 },
    { label: '8', x: -356, y: 488 },
    { label: '9', x: 0, y: 488 },
    { label: '10', x: 356, y: 488 },
    { label: '11', shape: 'rectangle', seatCount: 10, x: -330, y: 744 },
    { label: '12', shape: 'rectangle', seatCount: 12, x: 0, y: 744 },
    { label: '13', shape: 'rectangle', seatCount: 10, x: 330, y: 744 },
  ],
  floorObjects: [
    { kind: 'danceFloor', label: 'Dance floor', x: 0, y: -152, width: 340, height: 380 },
  ],
  parties: [
    {
      name: 'Wedding party',
      table: 'Head table',
      guests:
        'Celia Marsh #Vegan, Henrik Lind, Astrid Lind, Maya Lind, Jonas Weber, Greta Weber, Klaus Weber, Dev Rao #Vegetarian',
    },
    {
      name: 'Lind cousins',
      table: '1',
      guests: 'Ann Lind #Vegan #Nut allergy, Bo Lind, Elsa Lind #Child, Nils Lind #Child',
    },
    { name: 'Maya’s grandparents', table: '1', guests: 'Ingrid Åberg #Wheelchair, Sven Åberg' },
    { name: 'Holm family', table: '1', guests: 'Karin Holm, Per Holm #Gluten-free' },
    {
      name: 'Weber family',
      table: '2',
      guests: 'Lukas Weber, Marie Weber, Finn Weber #Child, Hilde Weber, Otto Weber',
    },
    {
      name: 'Müller family',
      table: '2',
      guests: 'Jürgen Müller, Sabine Müller, Lea Müller #Vegetarian',
    },
    { name: 'Santi family', table: '3', guests: 'Elio Santi, Giulia Santi, Marco Santi #Child' },
    {
      name: 'Rowing club',
      table: '4',
      guests:
        'Hana Vesely, Tom Ashby, Freya Olsen #Vegan, Callum Reid, Isla Munro, Piet de Vries, Owen Pryce, Nadia Karim',
    },
    {
      name: 'Studio colleagues',
      table: '5',
      guests:
        'June Abara #Vegan, Mateo Silva #Español, Wen Zhao, Rosa Bianchi, Theo Laurent, Amara Diallo',
    },
    {
      name: 'Nakamura family',
      table: '6',
      guests:
        'Kenji Nakamura, Yui Nakamura, Sora Nakamura #Child, Emi Nakamura #Child #Nut allergy',
    },
    {
      name: 'Neighbours',
      table: '7',
      guests: 'Pat Doyle, Siobhán Doyle, Walter Finch #Wheelchair, Edith Finch, Omar Haddad',
    },
    {
      name: 'Hospital team',
      table: '8',
      guests:
        'Priya Menon #Vegetarian, Arjun Menon #Vegetarian, Clara Voss, Ben Adler, Zoë Martin, Hugo Brandt, Mina Park, Daniel Cho',
    },
    {
      name: 'School friends',
      table: '13',
      guests:
        'Tess Whitlock, Joel Amos, Ruby Tran, Max Keller, Lotte Jansen #Gluten-free, Eli Stern, Cleo Banks, Rafi Aziz, Nora Quinn, Felix Roth',
    },
    {
      name: 'Okafor family',
      guests: 'Ada Okafor #Vegan, Sam Okafor, Tobi Okafor #Child, Zuri Okafor #Child',
    },
    { name: 'College friends', guests: 'Ivan Kole, Kit Moss #Nut allergy, Noor Haver' },
    {
      name: 'Ruiz family',
      guests: 'Pilar Ruiz #Español, Lena Ruiz #Español, Andrés Ruiz #Español',
    },
    {
      name: 'Book club',
      guests:
        'Harriet Vane, Moira Bell, Agnes Tully #Vegetarian, Lucy Farrow, Bea Conti, Dora Weiss',
    },
    {
      name: 'Climbing friends',
      guests: 'Jakob Huber, Tara Singh #Vegan, Leon Fuchs, Maeve Kelly, Rui Costa',
    },
    {
      name: 'Schneider family',
      guests: 'Uwe Schneider, Petra Schneider, Paul Schneider, Mia Schneider #Child',
    },
    { name: 'Novak family', guests: 'Tomáš Novák, Eva Nováková, Jan Novák #Child' },
    { name: 'O’Brien family', guests: 'Liam O’Brien, Aoife O’Brien' },
    {
      name: 'Dubois family',
      guests: 'Étienne Dubois, Chloé Dubois, Léo Dubois #Child, Manon Dubois #Child',
    },
    {
      name: 'Old flatmates',
      rsvpStatus: 'pending',
      guests: 'Gus Palmer, Ida Berg, Ravi Nair, Sofia Greco',
    },
    {
      name: 'Kowalski family',
      rsvpStatus: 'pending',
      guests: 'Marek Kowalski, Ola Kowalska, Zosia Kowalska #Child',
    },
    { name: 'Godparents', guests: 'Rolf Hansen, Birgit Hansen' },
    { name: 'Chen family', rsvpStatus: 'pending', guests: 'Li Chen, Mei Chen' },
    {
      name: null,
      rsvpStatus: 'pending',
      guests: 'Victor Hale, Wanda Price, Yara Saleh, Quentin Marsh',
    },
    {
      name: 'Fraser family',
      rsvpStatus: 'declined',
      guests: 'Angus Fraser, Morag Fraser, Ewan Fraser',
    },
  ],
};
