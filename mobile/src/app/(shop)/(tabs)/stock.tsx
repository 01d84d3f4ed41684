export { StockTabScreen as default } from '../../../components/stock/StockTabScreen';
