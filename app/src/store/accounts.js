import {api} from './api';

const anonymously = (url, data) => ({
  method: data ? 'POST' : 'GET',
  url,
  data,
  anonymous: true,
});

export const {
  useHealthQuery,
  useForgotPasswordMutation,
  useResetPasswordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    health: build.query({query: () => anonymously('/health')}),
    forgotPassword: build.mutation({
      query: input => anonymously('/auth/forgot', input),
    }),
    resetPassword: build.mutation({
      query: input => anonymously('/auth/reset', input),
    }),
  }),
});
