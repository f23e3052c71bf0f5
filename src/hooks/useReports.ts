import { createReportsService } from '../services/reports.service';
import { useService } from './useAccount';
import { useApiMutation } from './useApi';

export function useCreateReport() {
  return useApiMutation({
    mutationFn: useService(createReportsService).createReport,
    invalidatedKeys: [],
    hasInlineError: true,
  });
}
