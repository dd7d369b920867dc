-- One row, incremented with each rebuild of `te_overview_lines`, so that every instance stops using its cached layers.
CREATE TABLE te_overview_revision (revision integer NOT NULL);
INSERT INTO te_overview_revision VALUES (0);
