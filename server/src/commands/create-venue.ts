// Creates a venue and prints its id. Without --manager, the venue is listed but takes no bookings.
import { z } from 'zod';
import { emailSchema } from '../auth/dto/auth.dto';
import { readOptions, runOperatorCommand } from '../operator-command';
import { newVenueSchema } from '../venues/dto/venue.dto';

const splitList = (list: unknown) =>
  typeof list === 'string' ? list.split(',').map((item) => item.trim()) : list;

const { manager, ...venue } = readOptions(
  newVenueSchema.extend({
    sports: z.preprocess(splitList, newVenueSchema.shape.sports),
    manager: emailSchema.optional(),
  }),
);

await runOperatorCommand(({ venues }) => venues.service.createVenue(venue, manager));
