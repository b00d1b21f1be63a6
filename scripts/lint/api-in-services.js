const endpointName = /^(GET|POST|PUT|PATCH|DELETE) \//;

/** What reaches the server, by where it is imported from. */
const apiCallers = {
  '@/sync': ['mutationHook', 'useApiMutation', 'useApiPages', 'useApiQuery', 'usePrefetch'],
  '@/common/api/client': ['api', 'authorized', 'call'],
  '@/common/api/download': ['downloadCsv', 'downloadFile', 'fetchRaw'],
};

export const apiInServices = {
  meta: {
    type: 'problem',
    messages: {
      call: "Call the API in the module's services/, and use that here.",
      endpoint: "A screen or component names no endpoint. Move this to the module's services/.",
    },
  },
  create(context) {
    const isView = context.filename.endsWith('.tsx');
    if (!isView && /[\\/]modules[\\/]\w+[\\/]services[\\/]/.test(context.filename)) return {};
    return {
      ImportSpecifier(node) {
        if (apiCallers[node.parent.source.value]?.includes(node.imported.name))
          context.report({ node, messageId: 'call' });
      },
      Literal(node) {
        if (isView && endpointName.test(node.value)) context.report({ node, messageId: 'endpoint' });
      },
    };
  },
};
