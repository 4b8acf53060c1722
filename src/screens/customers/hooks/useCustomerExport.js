import { useToast } from '../../../components/Toast';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useExportCustomersMutation } from '../../../redux/api/generated/endpoints';
import { useServices } from '../../../services/ServicesContext';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatInZone } from '../../../utils/time';

const BYTE_ORDER_MARK = '\uFEFF';

export function useCustomerExport() {
  const { files } = useServices();
  const { timeZone } = useWorkspace();
  const showToast = useToast();
  const [requestExport, { isLoading, reset }] = useExportCustomersMutation();

  async function exportCustomers() {
    try {
      const text = await requestExport().unwrap();
      await files.shareText({
        name: `customers-${formatInZone(Date.now(), timeZone, 'yyyy-MM-dd')}.csv`,
        mime: 'text/csv',
        // Decoding a response can drop the mark, without which Excel garbles accents.
        text: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
      });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
    reset();
  }

  return { exportCustomers, isExporting: isLoading };
}
