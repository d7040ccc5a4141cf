/** A page shows its `icon`, or the knob if it has none, and an optional legend. */
export const HELP_PAGES = [
  {
    title: 'Beside your desktop client',
    icon: 'devices',
    text: 'Start your desktop client or console first: it shows the panadapter, plays the audio and opens the receivers, called slices. ShackDial joins as an extra client and controls those slices. No radio at hand? Tap “Try demo”.',
  },
  {
    title: 'The Deck',
    text: 'Spin the knob or drag the digits sideways to tune. A band key also recalls that band’s frequency, mode and antennas. The pencil lets you add, move and resize tiles, and the radio’s name leads to Disconnect. Nothing on the Deck can key the transmitter.',
  },
  {
    title: 'Macros and safety classes',
    icon: 'playlist-play',
    text: 'A macro is a list of steps. Its dry run shows each command without sending it.',
    legend: [
      {label: 'Safe', fill: 'success', text: 'Receive settings. Runs at once.'},
      {
        label: 'Caution',
        fill: 'warning',
        text: 'The radio may be transmitting. Asks first.',
      },
      {
        label: 'Guarded',
        fill: 'danger',
        text: 'Raw commands, which can transmit. View the dry run, then hold to run.',
      },
    ],
  },
  {
    title: 'Spots and badges',
    icon: 'radar',
    text: 'A spot reports a station on the air. Tap it to tune there. Its badge comes from your own log.',
    legend: [
      {label: 'New', fill: 'accent', text: 'You still need it on every band.'},
      {
        label: 'Needed band',
        fill: 'warning',
        text: 'You have it, but not on this band.',
      },
      {label: 'Worked', text: 'Your log has it on this band.'},
      {label: 'Unknown', text: 'There is no log to check against.'},
    ],
  },
];
