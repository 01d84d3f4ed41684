export { StockCountScreen as default } from '../../components/stock/StockCountScreen';
