export { CloseDayScreen as default } from '../../components/closeDay/CloseDayScreen';
