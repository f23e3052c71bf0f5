// Prints the open reports as JSON, oldest first.
import { connectProductionApp } from '../production-app';

const app = await connectProductionApp();
try {
  console.log(JSON.stringify(await app.modules.reports.service.listOpenReports(), null, 2));
} finally {
  await app.close();
}
