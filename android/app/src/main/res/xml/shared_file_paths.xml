<paths>
    <files-path name="exports" path="data/tmp/" />
</paths>
