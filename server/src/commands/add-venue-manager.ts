// Links a manager to an existing venue. A venue that had none starts to take bookings.
import { z } from 'zod';
import { emailSchema } from '../auth/dto/auth.dto';
import { idSchema } from '../common/schemas';
import { readOptions, runOperatorCommand } from '../operator-command';

const { id, manager } = readOptions(z.object({ id: idSchema, manager: emailSchema }));

await runOperatorCommand(async ({ venues }) => {
  await venues.service.addManager(id, manager);
  return `${manager} manages venue ${id}`;
});
