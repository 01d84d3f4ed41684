export { StockItemScreen as default } from '../../../components/stock/StockItemScreen';
