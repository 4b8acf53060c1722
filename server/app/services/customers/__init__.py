"""Customer records: search, matching, deletion and merging."""
