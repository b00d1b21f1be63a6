import { defineStrings } from '@/i18n';

export const loanerStrings = defineStrings('loaners', {
  lend: 'Lend a spare',
  lendTo: 'Lend a spare to {{name}}',
  lending: 'Lending…',
  lent: '{{tag}} is lent, and {{broken}} is in repair',
  needsConnection: 'Lending needs a connection, so that two people cannot take one spare.',
  noSpares: 'This school has no spares. Scan one from elsewhere, or type its tag.',
  loaner: 'Loaner',
  tagged: 'Loaner {{tag}}',
  stillOut: '{{loaner}} is still out',
  back: {
    action: 'Swap back',
    hint: 'The loaner is a spare again, and the repaired device is back in use.',
    done: '{{loaner}} is swapped back',
    unsent: 'Swap back on {{ticket}}',
  },
  kept: {
    action: 'Keep it',
    hint: 'The loan becomes permanent, and the broken device is taken back.',
    done: '{{loaner}} is theirs to keep',
    unsent: 'Loaner kept on {{ticket}}',
  },
  leaveOut: 'Leave it out',
  leaveOutHint: 'Lookup lists it under On loan.',
  open: 'Open its record',
  repair: {
    title: '{{tag}} is still in repair',
    in_use: { action: 'Back in use', hint: 'It is repaired, and goes back where it was.' },
    spare: { action: 'Make it a spare', hint: 'It is repaired, and free to lend.' },
    leave: 'Leave it in repair',
    leaveHint: 'Lookup lists it under In repair.',
    done: '{{tag}} is repaired',
  },
  bulkSkip: 'A loaner is still out. Open it to say what becomes of the loaner.',
});
