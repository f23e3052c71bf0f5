export * from './bookings';
export * from './opening-hours';
