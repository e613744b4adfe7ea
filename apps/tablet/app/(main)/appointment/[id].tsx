export { AppointmentScreen as default } from '../../../src/features/appointments/appointment-screen';
