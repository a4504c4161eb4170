import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import { attempt, toast } from '@/src/components/overlays/toasts';
import { sendToPrinter } from './printer';
import { translate } from './viewer/strings';

/** Opens the system's print dialog on the PDF that an endpoint answers with. */
export const printPdf = <E extends Endpoint>(endpoint: E, input: InputOf<E>, name: string) =>
  attempt(() => {
    toast(translate('preparingPrint'), { tone: 'blue' });
    return sendToPrinter(endpoint, input, name.replace(/(\.pdf)?$/i, '.pdf'));
  });
