// Creates a venue and prints its id. Without --manager, the venue is listed but takes no bookings.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ApiError } from '../common/errors';
import { connectProductionApp } from '../production-app';
import { newVenueSchema } from '../venues/dto/venue.dto';

const argumentsSchema = newVenueSchema.extend({ manager: z.email().toLowerCase().optional() });

function readArguments(): z.infer<typeof argumentsSchema> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      name: stringOption,
      address: stringOption,
      lat: stringOption,
      lon: stringOption,
      sports: stringOption,
      manager: stringOption,
    },
  });
  const result = argumentsSchema.safeParse({
    ...values,
    lat: values.lat || undefined,
    lon: values.lon || undefined,
    sports: values.sports?.split(',').map((sport) => sport.trim()),
  });
  if (result.success) return result.data;
  for (const issue of result.error.issues) {
    console.error(`Option --${String(issue.path[0])} is missing or invalid: ${issue.message}`);
  }
  process.exit(1);
}

const { manager, ...venue } = readArguments();
const app = await connectProductionApp();
try {
  console.log(await app.modules.venues.service.createVenue(venue, manager));
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(`Option --manager is invalid: ${error.message}`);
  process.exitCode = 1;
} finally {
  await app.close();
}
