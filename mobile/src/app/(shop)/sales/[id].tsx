export { SaleDetailScreen as default } from '../../../components/sales/SaleDetailScreen';
