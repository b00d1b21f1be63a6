import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useAllows } from '@/common/session/access';
import { useMatchingArticles } from '@/modules/knowledge/hooks/useMatchingArticles';
import { useServices } from '@/modules/operations/services/api';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import { useOwnSchool } from '@/modules/schools/hooks/useOwnSchool';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useReportDefaults } from '../../services/api';
import { useOutages } from '../../services/duplicates';

function ReportAhead() {
  useReportDefaults(true);
  useOwnSchool();
  useServices();
  useOutages(true);
  useMatchingArticles('');
  return null;
}

/** Keeps what the form offers on the device, so that it is whole offline without an earlier visit. */
export function FormAhead() {
  useSchools();
  useCategories();
  return useAllows(WORKS_TICKETS) ? null : <ReportAhead />;
}
