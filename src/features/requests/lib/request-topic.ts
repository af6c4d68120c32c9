/** What a message about a request says. It is the `topic` parameter of the Messages route. */
export const REQUEST_TOPICS = ['question', 'unavailable'] as const;

export type RequestTopic = (typeof REQUEST_TOPICS)[number];
