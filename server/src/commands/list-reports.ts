// Prints the open reports as JSON, oldest first.
import { runOperatorCommand } from '../operator-command';

await runOperatorCommand(async ({ reports }) =>
  JSON.stringify(await reports.service.listOpenReports(), null, 2),
);
