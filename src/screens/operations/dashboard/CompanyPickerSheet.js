import { NO_COMPANIES } from '../emptyStates';
import { RecordPickerSheet } from '../RecordPickerSheet';
import { summarizeCompany } from '../recordSummaries';

export function CompanyPickerSheet({ onCreateCompany, ...sheetProps }) {
  return (
    <RecordPickerSheet
      endpointName="listCompanies"
      toOption={summarizeCompany}
      emptyState={{ ...NO_COMPANIES, onAction: onCreateCompany }}
      {...sheetProps}
    />
  );
}
