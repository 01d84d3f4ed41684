export { PaymentScreen as default } from '../../components/payment/PaymentScreen';
