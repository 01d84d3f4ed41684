export { RefundScreen as default } from '../../../components/sales/RefundScreen';
