import type { Translation } from '../../catalog';
import type { offcuts as english } from '../en/offcuts';

export const offcuts: Translation<typeof english> = {
  return: 'Rest zurückgeben',
  editTitle: 'Rückgabe ändern',
  length: 'Länge des Rests',
  preview: 'Die Entnahme zählt {{billed}} von {{used}}',
  hint: 'Der Rest wird eine eigene Trommel.',
  tooLong: 'Von dieser Entnahme können höchstens {{length}} zurück',
  useTooShort: '{{length}} wurden zurückgegeben, kürzer kann die Entnahme nicht sein',
  notRemovable: 'Um die Entnahme zu entfernen, nehmen Sie erst ihre Rückgaben zurück.',
  reelName: 'Rest von {{name}}',
  returnedAs: '{{length}} als Trommel {{number}} zurückgegeben',
  returned: '{{length}} zurückgegeben',
  entry: 'Rest zurückgegeben',
  undo: {
    action: 'Rückgabe von {{length}} zurücknehmen',
    question: 'Diese Rückgabe zurücknehmen?',
    message: 'Die {{length}} zählen wieder als entnommen.',
    reel: {
      unused: 'Trommel {{number}} wird gelöscht.',
      used: 'Trommel {{number}} bleibt, weil Kabel von ihr entnommen wurde.',
      deleted: 'Trommel {{number}} ist bereits gelöscht.',
    },
  },
};
