import openApiDocument from '../../openapi.json' with { type: 'json' };

export interface Field {
  name: string;
  location: 'path' | 'query' | 'body';
  isRequired: boolean;
  schema: { type?: string; format?: string; enum?: unknown[]; maxLength?: number };
}

/** Follows references, and takes the non-null alternative of a nullable schema. */
export function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

function listBodyFields(bodySchema): Field[] {
  const { properties, required = [] } = resolveSchema(bodySchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    location: 'body',
    isRequired: required.includes(name),
    schema: resolveSchema(schema),
  }));
}

function listFields({ parameters = [], requestBody }): Field[] {
  return [
    ...parameters.map((parameter) => ({
      name: parameter.name,
      location: parameter.in,
      isRequired: parameter.required,
      schema: resolveSchema(parameter.schema),
    })),
    ...(requestBody ? listBodyFields(requestBody.content['application/json'].schema) : []),
  ];
}

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    operationId: operation.operationId,
    method,
    path,
    fields: listFields(operation),
  })),
);

export const socketEvents = Object.entries({
  'message:send': 'OutgoingMessageInput',
  typing: 'TypingEventInput',
  read: 'ReadEventInput',
}).map(([event, schemaName]) => ({ event, fields: listBodyFields(openApiDocument.components.schemas[schemaName]) }));
