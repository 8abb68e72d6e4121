export const Image = {compress: async uri => uri};
