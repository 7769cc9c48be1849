/** For settings and the credit ledger. On Android it is a database that nothing erases, so no position or adapter id may go in. */
export { default as keyValues } from "@react-native-async-storage/async-storage";
