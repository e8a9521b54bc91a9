-- Summaries and the intermediate results of the LLM engine. A changed transcript is a new row, which removes them.
CREATE TABLE generated_parts (
    transcript_id bigint NOT NULL REFERENCES transcripts ON DELETE CASCADE,
    key           text NOT NULL,
    content       json NOT NULL,
    PRIMARY KEY (transcript_id, key)
);
