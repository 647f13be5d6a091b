export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  RequestPasswordReset: { email: string };
  ResetPassword: { email: string };
  AccountLoading: undefined;
  Onboarding: undefined;
  LegalDocument: { documentName: 'terms' | 'privacy' };
};
