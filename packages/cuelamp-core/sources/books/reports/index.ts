export * from './profitAndLoss';
export * from './reportPeriod';
