import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));
const validators = new Map();

const eraseParameterNames = path => path.replace(/\{\w+\}/g, '{}');

function findOperation({ method, path }) {
  const [, pathItem] =
    Object.entries(openApi.paths).find(
      ([candidate]) =>
        eraseParameterNames(candidate) === eraseParameterNames(path),
    ) ?? [];
  return pathItem?.[method.toLowerCase()];
}

function getValidator(schema) {
  if (!validators.has(schema)) {
    validators.set(
      schema,
      ajv.compile({ ...schema, components: openApi.components }),
    );
  }
  return validators.get(schema);
}

/** Throws unless a successful response is one that server/openapi.json documents for `route`. */
export function validateResponse(route, { status, body }) {
  if (status >= 400) {
    return;
  }
  const description = `${route.method} ${route.path} with status ${status}`;
  const documentedResponse = findOperation(route)?.responses[status];
  if (!documentedResponse) {
    throw new Error(`server/openapi.json does not document ${description}`);
  }
  const schema = documentedResponse.content?.['application/json']?.schema;
  const validate = schema && getValidator(schema);
  if (validate && !validate(body)) {
    throw new Error(
      `${description} violates server/openapi.json: ${ajv.errorsText(validate.errors)}`,
    );
  }
}
