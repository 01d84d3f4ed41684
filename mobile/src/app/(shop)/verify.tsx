export { VerifyScreen as default } from '../../components/zReports/VerifyScreen';
