export { SalesHistoryScreen as default } from '../../../components/sales/SalesHistoryScreen';
