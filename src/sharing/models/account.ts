export interface Account {
  email: string;
  token: string;
}
