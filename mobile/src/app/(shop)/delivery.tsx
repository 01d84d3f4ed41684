export { DeliveryScreen as default } from '../../components/stock/DeliveryScreen';
